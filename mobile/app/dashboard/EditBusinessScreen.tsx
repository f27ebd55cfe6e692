import type { ReactElement } from 'react';
import { BusinessForm } from '@/components/dashboard/BusinessForm';
import { NotLoaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { FormSkeleton } from '@/components/Skeleton';
import { useRead } from '@/hooks/useRead';

export function EditBusinessScreen(): ReactElement {
  const dashboard = useRead('GET /dashboard');
  if (dashboard.data) return <BusinessForm business={dashboard.data.business} />;
  return (
    <Screen title="Business profile">
      <NotLoaded query={dashboard} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
