import { useEffect } from 'react';
import type { ScreenProps } from '../../routes/routes';
import { useAppDispatch } from '../../store/hooks';
import { readAwaitedCode } from '../../store/account/sign-in-code';

/** Returns to the code screen when the app was restarted while it waited there. */
export function useAwaitedCode(navigation: ScreenProps<'Welcome'>['navigation']): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    async function resume(): Promise<void> {
      const awaited = await dispatch(readAwaitedCode());
      if (!awaited || !navigation.isFocused()) return;
      navigation.navigate('SignIn', { intent: awaited.intent ?? 'create' });
      navigation.navigate('SignInCode', awaited);
    }
    resume().catch(console.error);
  }, [dispatch, navigation]);
}
