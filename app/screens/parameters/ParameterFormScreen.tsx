import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import type { ScreenProps } from '@/types/navigation';

import { ParameterDetails } from './ParameterDetails';
import { ParameterEditor } from './ParameterEditor';

export function ParameterFormScreen({ route, navigation }: ScreenProps<'ParameterForm'>) {
  const parameter = findById(useFarm().parameters, route.params?.parameterId);
  const isOwner = useIsOwner();

  if (!isOwner) return <ParameterDetails parameter={parameter} />;
  return <ParameterEditor parameter={parameter} onSaved={navigation.goBack} />;
}
