import {useMutation} from '@tanstack/react-query';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {getAllTimeRange} from '../queries/exportRows';
import {getRangeTotals} from '../queries/totals';
import {writeExport} from '../services/csv/writeExport';
import {useDatabaseQuery} from './useDatabase';

export function useAllTimeRange(today) {
  return useDatabaseQuery(['allTimeRange', today], connection =>
    getAllTimeRange(connection, today),
  );
}

export function useExportTotals(range) {
  return useDatabaseQuery(['exportTotals', range], connection =>
    getRangeTotals(connection, range),
  );
}

/**
 * `startExport({range, kinds, decimalSeparator})` writes the files and opens the share sheet.
 * `progress` is null unless files are being written. Leaving the screen cancels.
 */
export function useExport({onError}) {
  const {database, exportFiles} = useServices();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);
  const cancelExport = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelExport, [cancelExport]);

  const {mutate} = useMutation({
    async mutationFn(request) {
      const fileNames = await writeExport(
        {database, exportFiles},
        {...request, onProgress: setProgress},
      ).finally(() => {
        controllerRef.current = null;
        setProgress(null);
      });
      if (!request.signal.aborted) {
        await exportFiles.shareFiles(fileNames);
      }
    },
    onError(error, {signal}) {
      if (!signal.aborted) {
        onError(error);
      }
    },
  });

  function startExport(request) {
    if (!controllerRef.current) {
      controllerRef.current = new AbortController();
      setProgress(0);
      mutate({...request, signal: controllerRef.current.signal});
    }
  }

  return {startExport, cancelExport, progress};
}
