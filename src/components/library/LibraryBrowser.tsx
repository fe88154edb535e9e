import { useCallback, useState } from 'react';
import { SmartOrganizeButton } from '@/components/organize/SmartOrganizeButton';
import type { ScanMode } from '@/core/model';
import { useScanSelection } from '@/hooks/useScanSelection';
import { messages } from '@/i18n';
import { useLibraryViewStore } from '@/store/libraryViewStore';
import { FolderList } from './FolderList';
import { LayoutButton } from './LayoutButton';
import { LibraryBand } from './LibraryBand';
import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryTabs, type LibraryTab } from './LibraryTabs';
import { ModeFilter } from './ModeFilter';
import { PendingScansNotice } from './PendingScansNotice';
import { ScanList } from './ScanList';
import { SearchField } from './SearchField';
import { SelectionActions } from './SelectionActions';
import { SortButton } from './SortButton';

export function LibraryBrowser() {
  const [activeTab, setActiveTab] = useState<LibraryTab>('scans');
  const [terms, setTerms] = useState<string[]>([]);
  const [mode, setMode] = useState<ScanMode>();
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const order = useLibraryViewStore((state) => state.order);
  const selection = useScanSelection();
  const filter = { terms, mode, order };

  const handleSearch = useCallback((newTerms: string[]) => {
    setTerms(newTerms);
    setActiveTab('scans');
  }, []);

  function handleTabChange(tab: LibraryTab) {
    selection.clearSelection();
    setActiveTab(tab);
  }

  function resetFilter() {
    setTerms([]);
    setMode(undefined);
    setSearchFieldKey(searchFieldKey + 1);
  }

  return (
    <>
      <LibraryBand
        title={messages.common.tabs.library}
        selection={selection}
        actions={
          activeTab === 'scans' && (
            <>
              <SortButton />
              <LayoutButton />
            </>
          )
        }
      >
        <SearchField key={searchFieldKey} onSearch={handleSearch} />
      </LibraryBand>
      <LibraryTabs activeTab={activeTab} onChange={handleTabChange}>
        {!selection.isActive && <SmartOrganizeButton />}
      </LibraryTabs>
      {activeTab === 'folders' ? (
        <FolderList />
      ) : (
        <>
          <ModeFilter selectedMode={mode} onChange={setMode} />
          <PendingScansNotice isSearching={terms.length > 0} />
          <ScanList
            filter={filter}
            selection={selection}
            renderEmptyState={(appliedFilter) => (
              <LibraryEmptyState filter={appliedFilter} onResetFilter={resetFilter} />
            )}
          />
        </>
      )}
      {selection.isActive && <SelectionActions selection={selection} filter={filter} />}
    </>
  );
}
