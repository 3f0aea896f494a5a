import { StackActions, useNavigation } from '@react-navigation/native';

import { useFeedback } from '@/app/hooks/useFeedback';
import { useSession } from '@/context/SessionProvider';

export function useFarmSwitch() {
  const navigation = useNavigation();
  const { openFarm, farmStore } = useSession();
  const { showSuccess, showFailure } = useFeedback();

  async function switchFarm(farmId: string) {
    const previousFarmId = farmStore.getState().state?.farm.id;
    if (previousFarmId === farmId) return navigation.dispatch(StackActions.popTo('Tabs'));

    await openFarm(farmId);
    // Opening the first farm replaces the whole navigator, which leaves no stack to reset.
    if (previousFarmId) navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }

  /** Returns to the picker if the download fails, so that the form cannot add the farm twice. */
  async function switchToAddedFarm(farmId: string, successMessage: string) {
    try {
      await switchFarm(farmId);
      showSuccess(successMessage);
    } catch (error) {
      showFailure(error);
      navigation.goBack();
    }
  }

  return { switchFarm, switchToAddedFarm };
}
