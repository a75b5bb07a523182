import { useEffect, useState } from 'react';

import { version } from '../../../package.json';
import { Text } from '../../components/Text/Text';
import { useServices } from '../../hooks/store';

/** The library's version comes from the engine itself, so it is the one that was linked. */
export function Versions() {
  const { engine } = useServices();
  const [library, setLibrary] = useState<string>();
  useEffect(() => {
    engine.libraryVersion().then(setLibrary, () => {});
  }, [engine]);

  return (
    <Text variant="small" color="muted" align="center">
      {`Tacit ${version}${library ? ` · Monero ${library}` : ''}`}
    </Text>
  );
}
