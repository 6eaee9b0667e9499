import {
  createNavigatorFactory,
  type DefaultRouterOptions,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Layer } from './layer';

function StackNavigator(props: DefaultRouterOptions & { children: ReactNode }): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, {
    id: undefined,
    ...props,
  });
  return (
    <NavigationContent>
      <View style={{ flex: 1 }}>
        {state.routes.map(({ key }, index) => (
          <Layer key={key} isShown={index === state.index}>
            {descriptors[key]?.render()}
          </Layer>
        ))}
      </View>
    </NavigationContent>
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();
