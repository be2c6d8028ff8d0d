import {useMutation, useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useFormatter} from '../context/FormatterContext';
import {useServices} from '../context/ServicesContext';
import {skipExisting} from '../domain/csv/matchExisting';
import {importProducts} from '../queries/productImport';
import {mapImportFile, readImportFile} from '../services/csv/readImportFile';
import {useDatabaseMutation} from './useDatabase';
import {useProducts} from './useProducts';

/**
 * Picks and reads a file. `data` is `{id, name, table}`, and `error` says why the file was refused.
 * Cancelling the picker changes nothing.
 */
export function useImportFile() {
  const {filePicker} = useServices();
  const [progress, setProgress] = useState(0);
  const readMutation = useMutation({
    mutationFn: async file => ({
      id: createUuid(),
      name: file.name,
      table: await readImportFile(file, setProgress),
    }),
    gcTime: 0,
  });
  const pickMutation = useMutation({
    mutationFn: () => filePicker.pickFile(),
    onSuccess(file) {
      if (file) {
        setProgress(0);
        readMutation.mutate(file);
      }
    },
  });

  function pickFile() {
    // The native picker rejects a second call while it is open.
    if (!pickMutation.isPending) {
      pickMutation.mutate();
    }
  }

  return {
    data: pickMutation.isError ? undefined : readMutation.data,
    error: pickMutation.error ?? readMutation.error,
    isReading: readMutation.isPending,
    progress,
    pickFile,
  };
}

/**
 * What importing a file would add and skip. `mappingError` refuses the file.
 *
 * @param {{columns: object, decimalSeparator: '.'|','|null}} choices
 */
export function useImportPreview(file, choices) {
  const {currency} = useFormatter();
  const [progress, setProgress] = useState(0);
  const productsQuery = useProducts();
  const mappingQuery = useQuery({
    queryKey: ['importMapping', file.id, choices, currency],
    queryFn: () =>
      mapImportFile(file.table, {...choices, currency}, setProgress),
    // No commit changes the mapping.
    staleTime: 'static',
  });
  const data = useMemo(
    () =>
      mappingQuery.data &&
      productsQuery.data &&
      skipExisting(mappingQuery.data, productsQuery.data),
    [mappingQuery.data, productsQuery.data],
  );

  return {
    data,
    isError: productsQuery.isError,
    refetch: productsQuery.refetch,
    mappingError: mappingQuery.error,
    progress,
  };
}

/** Adds candidates in one transaction. `addProducts` resolves to the number added. */
export function useImportProducts() {
  const {currency} = useFormatter();
  const [progress, setProgress] = useState(0);
  const {mutateAsync, isPending, isSuccess} =
    useDatabaseMutation(importProducts);

  function addProducts(candidates) {
    setProgress(0);
    return mutateAsync({candidates, currency, onProgress: setProgress});
  }

  return {addProducts, hasStarted: isPending || isSuccess, progress};
}
