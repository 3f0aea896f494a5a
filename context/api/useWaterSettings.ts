import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionProvider';
import { useLanguage } from '@/context/usePreferences';
import type { BandLimits } from '@/domain/water/classifyReading';
import type { Targets, WaterParameterInput, WaterSystemInput } from '@/types/api';

import { useFarmWrite } from './useFarmWrite';

/** Each function creates the entity when `id` is absent, and replaces it otherwise. */
export function useWaterSettings() {
  const writeFarm = useFarmWrite();

  return {
    saveParameter: (body: WaterParameterInput, id?: string) =>
      writeFarm((api, farmId) =>
        id
          ? api.put('/farms/{farmId}/parameters/{parameterId}', {
              path: { farmId, parameterId: id },
              body,
            })
          : api.post('/farms/{farmId}/parameters', { path: { farmId }, body }),
      ),

    saveSystem: (body: WaterSystemInput, id?: string) =>
      writeFarm((api, farmId) =>
        id
          ? api.put('/farms/{farmId}/systems/{systemId}', { path: { farmId, systemId: id }, body })
          : api.post('/farms/{farmId}/systems', { path: { farmId }, body }),
      ),
  };
}

export function useParameterPresets() {
  const { api } = useSession();
  const language = useLanguage();
  return useQuery({
    queryKey: ['parameterPresets', language],
    queryFn: () => api.get('/parameter-presets', { query: { language } }),
    staleTime: Infinity,
  });
}

/** Asks the server for the bands of unsaved targets. Keeps the previous bands while it loads. */
export function useBandLimits(targets: Targets | undefined) {
  const { api } = useSession();
  return useQuery<BandLimits>({
    queryKey: ['bandLimits', targets],
    queryFn: targets
      ? async () => ({ ...targets, ...(await api.post('/warning-limits', { body: targets })) })
      : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
