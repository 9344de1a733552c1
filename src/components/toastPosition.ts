import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {create} from 'zustand';

const useToastPositionStore = create(() => ({top: 0}));

/** Positions toasts at `top` while the calling screen has the focus. Undefined until measured. */
export function useRegisterToastTop(top: number | undefined): void {
  // The recovery screen is outside the navigator.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (top === undefined) {
      return undefined;
    }
    const registerTop = () => useToastPositionStore.setState({top});
    if (navigation === undefined || navigation.isFocused()) {
      registerTop();
    }
    return navigation?.addListener('focus', registerTop);
  }, [navigation, top]);
}

export function useToastTop(): number {
  return useToastPositionStore(state => state.top);
}
