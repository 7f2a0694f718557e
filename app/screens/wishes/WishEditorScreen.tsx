import { type ReactNode, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  amountFrom,
  amountText,
  Banner,
  Card,
  ChipsField,
  FormScreen,
  Gone,
  Group,
  optionsOf,
  Row,
  Screen,
  Text,
  TextField,
  useFeedback,
} from '@components';
import { format } from '@config/format';
import type { Draft } from '@domain/entities';
import type { Wish } from '@domain/entities/wish';
import { findRecord } from '@domain/ledger/table';
import {
  moveWish,
  needsNewApproval,
  ownerPhases,
} from '@domain/sharing/wishes';
import { useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { useWishSeen } from '@hooks/usePartnerNotices';
import { usePeople } from '@hooks/usePeople';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { LinkField } from '../links/LinkField';
import { linkName, linkOfRef, refOfLink } from '../links/links';
import { Decision } from './Decision';

type PartnersWishProps = { wish: Wish };

/** The partner's wish can be read and decided on, but not edited. */
const PartnersWish = ({ wish }: PartnersWishProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { currency } = useViewer();
  const { nameOf } = usePeople();
  const facts = [
    [t('wishes.phase'), t(`wishes.phases.${wish.phase}`)],
    [
      t('wishes.estimate'),
      wish.estCost === null
        ? ''
        : format.money(wish.estCost, wish.currency ?? currency),
    ],
    [t('wishes.source'), linkName(ledger, linkOfRef(wish.sourceRef))],
    [t('wishes.destination'), linkName(ledger, linkOfRef(wish.destRef))],
  ];

  return (
    <Screen title={t('wishes.one')}>
      <Card tone="feature">
        <Text variant="label">
          {t('wishes.by', { name: nameOf(wish.ownerId) })}
        </Text>
        <Text variant="heading">{wish.title}</Text>
        {!!wish.note && <Text selectable>{wish.note}</Text>}
      </Card>
      <Decision wish={wish} />
      <Group>
        {facts.map(
          ([title = '', value]) =>
            !!value && <Row key={title} flat title={title} value={value} />,
        )}
      </Group>
    </Screen>
  );
};

type WishFormProps = { wish?: Wish; draft?: Partial<Draft<'wishes'>> };

const WishForm = ({ wish, draft }: WishFormProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { me, partnerId, nameOf } = usePeople();
  const { notify } = useFeedback();
  const [initialPhase] = useState(wish?.phase);
  const given = { ...wish, ...draft };
  const currency = given.currency ?? viewer.currency;
  const isOverApproval = (values: {
    estCost: string;
    currency: string;
    phase: Wish['phase'] | null;
  }): boolean => {
    const estCost = amountFrom(values.estCost, values.currency).value ?? null;
    const phase = values.phase ?? wish?.phase ?? 'idea';
    return (
      !!wish && needsNewApproval(wish, { ...values, estCost, phase }, partnerId)
    );
  };
  const editor = useEditor({
    entity: 'wishes',
    existing: wish,
    initial: {
      estCost: amountText(given.estCost, currency),
      currency,
      /** Null leaves the phase alone, since the partner may decide while this is open. */
      phase: draft?.phase ?? null,
      sourceRef: linkOfRef(given.sourceRef),
      destRef: linkOfRef(given.destRef),
    },
    toDraft: values => {
      const phase = isOverApproval(values) ? 'proposed' : values.phase;
      const estimate = values.estCost.trim()
        ? amountFrom(values.estCost, values.currency)
        : null;
      if (estimate?.error) {
        return { errors: { estCost: estimate.error } };
      }
      return {
        phase: phase ?? wish?.phase,
        ...(phase &&
          wish && { approvedBy: moveWish(me, wish, phase).approvedBy }),
        estCost: estimate?.value ?? null,
        sourceRef: refOfLink(values.sourceRef),
        destRef: refOfLink(values.destRef),
      };
    },
    onSaved: saved => {
      if (!partnerId && (!wish || saved.phase === 'proposed')) {
        notify(t('wishes.noPartner'), {
          label: t('wishes.open'),
          onPress: () => navigation.navigate('Partner'),
        });
      } else if (saved.phase !== initialPhase) {
        // Its column may be out of view.
        notify(t('wishes.saved', { phase: t(`wishes.phases.${saved.phase}`) }));
      }
    },
  });
  const { field, values } = editor;
  const phase = values.phase ?? wish?.phase ?? 'idea';
  const phases = new Set([
    ...ownerPhases(wish ?? null, partnerId !== null),
    phase,
  ]);

  return (
    <FormScreen title={t(wish ? 'wishes.edit' : 'wishes.new')} editor={editor}>
      <TextField
        {...field('title')}
        label={t('common.title')}
        autoFocus={!wish}
      />
      <ChipsField
        {...field('phase')}
        label={t('wishes.phase')}
        hint={
          partnerId && !phases.has('planned')
            ? t('wishes.needsApproval', { name: nameOf(partnerId) })
            : undefined
        }
        value={phase}
        options={optionsOf([...phases], 'wishes.phases')}
      />
      <AmountField
        {...field('estCost')}
        label={t('wishes.estimate')}
        currency={values.currency}
        onCurrencyChange={chosen =>
          editor.set({ currency: chosen, estCost: values.estCost })
        }
      />
      {partnerId && isOverApproval(values) && (
        <Banner
          text={t('wishes.needsNewApproval', { name: nameOf(partnerId) })}
        />
      )}
      <TextField {...field('note')} label={t('common.note')} multiline />
      <LinkField {...field('sourceRef')} label={t('wishes.source')} />
      <LinkField {...field('destRef')} label={t('wishes.destination')} />
    </FormScreen>
  );
};

export const WishEditorScreen = ({
  route: { params },
}: ScreenProps<'WishEditor'>): ReactNode => {
  const { userId } = useViewer();
  const wish = findRecord(useLedger().wishes, params?.id);
  const [isForm] = useState(
    wish ? wish.ownerId === userId : !params?.id || params.draft !== undefined,
  );
  useWishSeen(params?.id);

  if (isForm) {
    return <WishForm wish={wish} draft={params?.draft} />;
  }
  return wish ? <PartnersWish wish={wish} /> : <Gone />;
};
