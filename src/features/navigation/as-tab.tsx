import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import { Activity, type ComponentType, type FunctionComponent } from 'react';

/** A tab that is not showing keeps its state, but leaves the page and stops following the store. */
export function asTab(Screen: ComponentType): FunctionComponent {
  return function Tab() {
    const { key } = useRoute();
    const isShowing = useNavigationState(({ routes, index }) => routes[index]?.key === key);
    return (
      <Activity mode={isShowing ? 'visible' : 'hidden'}>
        <Screen />
      </Activity>
    );
  };
}
