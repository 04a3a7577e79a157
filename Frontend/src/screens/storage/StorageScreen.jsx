import { ArchiveSection } from '../../components/archive/ArchiveSection.jsx';
import { Header } from '../../components/common/Header.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { CacheSection } from '../../components/storage/CacheSection.jsx';
import { UsageCard } from '../../components/storage/UsageCard.jsx';
import { useStorageUsageQuery } from '../../store/slices/media.js';

export function StorageScreen() {
  const query = useStorageUsageQuery();
  return (
    <Screen scroll header={<Header title="Storage" back />}>
      <QueryState query={query}>
        {(usage) => (
          <>
            <UsageCard usage={usage} />
            <ArchiveSection />
            <CacheSection bytes={usage.cache.bytes} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
