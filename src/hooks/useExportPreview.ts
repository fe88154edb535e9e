import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ExportPlan, RenderedSheet } from '@/core/export';
import { clamp } from '@/core/math';
import { waitFor } from '@/core/task';
import { createExport } from '@/services/export/createExport';
import { prepareExport, type ExportRequest } from '@/services/export/prepareExport';
import type { FinishedExport } from '@/services/export/shareScans';
import { queryClient } from '@/store/queryClient';
import { getStorage } from '@/store/servicesStore';

interface PreviewOptions {
  sheetIndex: number;
  /** Changes whenever the stored content of the scans does. */
  revision: string;
  /** Stops the work in progress, and keeps the last image on screen. */
  isPaused: boolean;
}

export interface PreviewFrame extends Pick<ExportRequest, 'version'> {
  sheet: RenderedSheet;
  sheetCount: number;
  byteCount: number;
  isEstimate: boolean;
}

const SHEET_QUERY_KEY = 'exportedSheet';
const FILE_QUERY_KEY = 'exportedFile';
const DEBOUNCE_MS = 300;
/** A longer file is not built ahead of Share, unless it has to be checked against a limit. */
const MAX_PREBUILT_SHEET_COUNT = 12;

/** A query that loses its last observer is aborted, so a change of `key` stops the old export. */
function useExportQuery(key: unknown[], plan: ExportPlan | undefined) {
  return useQuery<FinishedExport>({
    queryKey: [...key, Boolean(plan)],
    queryFn: plan
      ? async ({ signal }) => ({ plan, result: await createExport(plan, { signal }) })
      : skipToken,
  });
}

/** The complete file that the mounted preview has built, if any. */
export function getPreviewExport(): FinishedExport | undefined {
  const entries = queryClient.getQueriesData<FinishedExport>({ queryKey: [FILE_QUERY_KEY] });
  return entries.map(([, data]) => data).find(Boolean);
}

/** Exports the visible sheet alone, to show it soon, and then the whole file, for its exact size. */
export function useExportPreview(request: ExportRequest, options: PreviewOptions) {
  const { revision, isPaused } = options;
  const [frame, setFrame] = useState<PreviewFrame>();

  const planQuery = useQuery({
    queryKey: ['exportPlan', request, revision, isPaused],
    enabled: !isPaused,
    async queryFn({ signal }) {
      await waitFor(DEBOUNCE_MS, signal);
      return (await prepareExport(getStorage(), request, { signal })).plan;
    },
  });
  const { data: plan, dataUpdatedAt: planTime } = planQuery;
  const sheetCount = plan?.sheets.length ?? 0;
  const sheetIndex = clamp(options.sheetIndex, 0, sheetCount - 1);

  const isPrebuilt = sheetCount <= MAX_PREBUILT_SHEET_COUNT || request.maxByteCount !== null;
  const sheetQuery = useExportQuery(
    [SHEET_QUERY_KEY, planTime, sheetIndex],
    plan
      ? { ...plan, sheets: [plan.sheets[sheetIndex]], format: 'jpeg', maxByteCount: null }
      : undefined,
  );
  const fileQuery = useExportQuery([FILE_QUERY_KEY, planTime], isPrebuilt ? plan : undefined);

  const file = fileQuery.data?.result;
  const sheet = file?.sheets[sheetIndex] ?? sheetQuery.data?.result.sheets[0];
  if (sheet && sheet !== frame?.sheet) {
    const byteCount = file?.byteCount ?? sheet.jpegBytes.length * sheetCount;
    setFrame({ sheet, sheetCount, byteCount, isEstimate: !file, version: request.version });
  }

  const queries = [planQuery, sheetQuery, fileQuery];
  return {
    // The last frame stays while the next is rendered, unless it shows the other version.
    frame: frame?.version === request.version ? frame : undefined,
    isUpdating: queries.some((query) => query.isFetching),
    error: queries.find((query) => query.error)?.error,
    retry: planQuery.refetch,
  };
}
