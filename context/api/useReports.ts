import { useFarm } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSession } from '@/context/SessionProvider';
import { getPeriodStartDate, type PeriodSelection } from '@/domain/reportPeriod';
import type { ReadingScope } from '@/domain/water/mergeReadings';
import type { DownloadRequest } from '@/services/device/DeviceServices';
import type { ProductionPeriod } from '@/types/api';

import { useFarmQuery } from './useFarmQuery';

export type WaterSelection = ReadingScope & PeriodSelection;
export type ProductionSelection = PeriodSelection<ProductionPeriod>;

export function useWaterReport(selection: WaterSelection) {
  const query = buildWaterQuery(selection);
  return useFarmQuery(['waterReport', query], (api) => api.get('/reports', { query }));
}

export function useProductionReport(selection: ProductionSelection) {
  const query = buildProductionQuery(selection);
  // On a large farm the report takes longer than the time between changes, each of which reloads it.
  return useFarmQuery(['productionReport', query], (api, farmId, signal) =>
    api.get('/farms/{farmId}/production', { path: { farmId }, query, signal }),
  );
}

/** Each function downloads a CSV file and opens the share sheet. `baseName` has no extension. */
export function useReportExports() {
  const { api } = useSession();
  const { sharing } = useServices().device;
  const farmId = useFarm().farm.id;

  async function shareCsv(request: Promise<DownloadRequest>, baseName: string) {
    await sharing.shareDownload(await request, `${baseName}.csv`, 'text/csv');
  }

  return {
    shareWaterTable(selection: WaterSelection, baseName: string) {
      const request = { query: buildWaterQuery(selection) };
      return shareCsv(api.buildDownloadRequest('/reports/export', request), baseName);
    },

    shareReadings(selection: WaterSelection, baseName: string) {
      const request = { query: buildWaterQuery(selection) };
      return shareCsv(api.buildDownloadRequest('/reports/readings-export', request), baseName);
    },

    shareProduction(selection: ProductionSelection, baseName: string) {
      const request = { path: { farmId }, query: buildProductionQuery(selection) };
      const route = '/farms/{farmId}/production/export';
      return shareCsv(api.buildDownloadRequest(route, request), baseName);
    },
  };
}

// Every day of a period maps to its first, so that the period has one cached copy.

function buildWaterQuery(selection: WaterSelection) {
  const { parameterId, systemId, period } = selection;
  return { parameter: parameterId, system: systemId, period, date: getPeriodStartDate(selection) };
}

function buildProductionQuery(selection: ProductionSelection) {
  return { period: selection.period, date: getPeriodStartDate(selection) };
}
