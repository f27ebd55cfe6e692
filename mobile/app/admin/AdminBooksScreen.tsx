import type { ReactElement } from 'react';
import { BookTotals } from '@/components/admin/BookTotals';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useRead } from '@/hooks/useRead';
import { formatTime } from '@/lib/dates';

export function AdminBooksScreen(): ReactElement {
  const books = useRead('GET /admin/books');
  return (
    <Screen title="Books">
      <Loaded query={books}>
        {(totals) => (
          <>
            <BookTotals books={totals} checkedAt={formatTime(books.dataUpdatedAt)} />
            <Button
              variant="outline"
              icon="refresh"
              label="Check again"
              isBusy={books.isFetching}
              onPress={books.refetch}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
