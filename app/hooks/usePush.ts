import { StackActions, useNavigation } from '@react-navigation/native';

type Params = ReactNavigation.RootParamList;

type Push = <Name extends keyof Params>(
  name: Name,
  params: Params[Name],
) => void;

/** Opens a screen over the one in view, even if both have the same name. `navigate` would reuse that one. */
export const usePush = (): Push => {
  const navigation = useNavigation();
  return (name, params) => navigation.dispatch(StackActions.push(name, params));
};
