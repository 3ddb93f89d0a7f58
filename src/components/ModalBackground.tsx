import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useLayoutEffect,
  useReducer,
} from 'react';
import { Keyboard, View } from 'react-native';

import { layout } from './layoutStyles';

const ChangeModalCountContext = createContext<((change: number) => void) | null>(null);

/** Hides its children from screen readers while a sheet or dialog that they opened is shown. */
export function ModalBackground({ children }: PropsWithChildren): ReactElement {
  const [modalCount, changeModalCount] = useReducer((count: number, change: number) => count + change, 0);
  return (
    <ChangeModalCountContext value={changeModalCount}>
      <View
        collapsable={false}
        accessibilityElementsHidden={modalCount > 0}
        importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
        style={layout.fill}
      >
        {children}
      </View>
    </ChangeModalCountContext>
  );
}

/** Takes the keyboard and the screen reader's focus from what lies behind the calling sheet or dialog. */
export function useModalFocus(): void {
  const changeModalCount = useContext(ChangeModalCountContext);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    changeModalCount?.(1);
    return () => changeModalCount?.(-1);
  }, [changeModalCount]);
}
