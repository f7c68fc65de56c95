import {useQuery} from '@tanstack/react-query';
import {milliseconds} from 'date-fns/milliseconds';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
} from 'react';
import {bundledCatalog, extendBundledCatalog} from '~/assets/bundledCatalog';
import type {CardCatalog} from '~/domain/cardCatalog';
import {callApi} from './client';
import {getOfflinePersister} from './queryClient';

// Every card tile reads the catalogue, and a context is much cheaper than a query observer per tile.
const CardCatalogContext = createContext(bundledCatalog);

export function CardCatalogProvider({
  children,
}: PropsWithChildren): ReactElement {
  const {data: catalog = bundledCatalog} = useQuery({
    queryKey: ['cardCatalog'],
    queryFn: ({signal}) => callApi('get', '/cards', {signal}),
    select: extendBundledCatalog,
    staleTime: milliseconds({hours: 1}),
    persister: getOfflinePersister(),
  });
  return <CardCatalogContext value={catalog}>{children}</CardCatalogContext>;
}

/** The bundled cards at once, then also the cards that the server has and this build lacks. */
export function useCardCatalog(): CardCatalog {
  return useContext(CardCatalogContext);
}
