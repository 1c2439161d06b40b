import {Skeleton} from '@/components/Skeleton';
import {SkeletonGroup} from '@/components/SkeletonGroup';

export function MeasureSkeleton() {
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton radius="full" className="h-1.5" />
      <Skeleton className="mt-1 h-8 w-3/4" />
      <Skeleton className="h-10" />
      <Skeleton radius="card" className="h-[232px]" />
      <Skeleton className="h-5 w-1/4" />
      <Skeleton radius="card" className="h-16" />
    </SkeletonGroup>
  );
}
