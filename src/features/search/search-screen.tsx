import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { PillSelector } from '@/components/ui/pill-selector';
import { Screen } from '@/components/ui/screen';
import { useMarkets } from '@/features/markets/use-markets';
import { AdSlot } from '@/features/subscription/ad-slot';
import { formatCount } from '@/format/number';

import { RecentAssets } from './recent-assets';
import { SearchField } from './search-field';
import { SearchResults } from './search-results';
import { useDebouncedQuery } from './use-search';

const ALL_MARKETS = { value: '', label: 'All' };

export function SearchScreen() {
  const [text, setText] = useState('');
  const [filterValue, setFilterValue] = useState(ALL_MARKETS.value);
  const query = useDebouncedQuery(text);
  const markets = useMarkets().data ?? [];
  const marketId = filterValue || undefined;
  const subtitle =
    markets.length > 0
      ? `Stocks and crypto in ${formatCount(markets.length, 'market')}`
      : 'Stocks and crypto';

  return (
    <Screen title="Search" subtitle={subtitle}>
      <View className="gap-2 pb-2">
        <SearchField onChangeText={setText} />
        <PillSelector
          label="Market filter"
          options={[ALL_MARKETS, ...markets.map(({ id, name }) => ({ value: id, label: name }))]}
          selectedValue={filterValue}
          onSelect={setFilterValue}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" className="flex-1 overflow-hidden">
        {query ? (
          <SearchResults
            query={query}
            marketId={marketId}
            onSearchAllMarkets={() => setFilterValue(ALL_MARKETS.value)}
          />
        ) : (
          <RecentAssets marketId={marketId} />
        )}
      </KeyboardAvoidingView>
      <AdSlot />
    </Screen>
  );
}
