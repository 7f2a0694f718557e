import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { allRecords } from '@domain/ledger/table';
import { StoreProvider } from '@store/StoreProvider';

import { signedInPhone } from '../testing/app';
import { useLedger } from './useLedger';

const Stack = createNativeStackNavigator();

it('re-renders a covered screen only when it returns', async () => {
  const phone = await signedInPhone();
  const navigation = createNavigationContainerRef();
  const seen = {};
  const Reader = ({ route }) => {
    seen[route.name] = allRecords(useLedger().projects).length;
    return null;
  };
  render(
    <StoreProvider phone={phone}>
      <Reader route={{ name: 'outside' }} />
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="under" component={Reader} />
          <Stack.Screen name="over" component={Reader} />
        </Stack.Navigator>
      </NavigationContainer>
    </StoreProvider>,
  );
  await act(async () => navigation.navigate('over'));

  await act(() => phone.save('projects', { name: 'Garden' }).then(phone.sync));
  expect(seen).toEqual({ outside: 1, over: 1, under: 0 });
  await act(async () => navigation.goBack());
  expect(seen.under).toBe(1);
});
