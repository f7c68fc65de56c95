import {useNavigation, useRoute} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RootStackParamList} from './paramLists';

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

export function useRouteParams<
  Name extends keyof RootStackParamList,
>(): RootStackParamList[Name] {
  return useRoute().params as RootStackParamList[Name];
}
