import { useEffect, useState } from 'react';

import { useConnection } from '../../../api';

const STORAGE_KEY = 'exploreServerId';

/** The server that the user explored last: undefined while it loads, null when none is stored. */
export function useSelectedServerId() {
  const { storage } = useConnection();
  const [serverId, setServerId] = useState<string | null>();

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(setServerId, () => setServerId(null));
  }, [storage]);

  const selectServerId = (selectedId: string) => {
    setServerId(selectedId);
    void storage.setItem(STORAGE_KEY, selectedId);
  };
  return [serverId, selectServerId] as const;
}
