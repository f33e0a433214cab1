// The name and color of the route being edited.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { findMinimum } from '../../../helpers/collections';
import { nameSchema } from '../../../helpers/nameSchema';
import type { Schemas } from '../../../services/schemas';
import { routeColors } from '../../../theme';

const routeFormSchema = z.object({ name: nameSchema, color: z.string() });

export type RouteFormValues = z.infer<typeof routeFormSchema>;
export type RouteForm = ReturnType<typeof useRouteForm>;

function findLeastUsedColor(routes: readonly Schemas['Route'][]): string {
  const countUses = ({ value }: { value: string }) =>
    routes.filter(route => route.color === value).length;
  return (findMinimum(routeColors, countUses) ?? routeColors[0]).value;
}

export function useRouteForm(
  initialValues: Partial<RouteFormValues>,
  routes: readonly Schemas['Route'][]
) {
  return useForm<RouteFormValues>({
    resolver: zodResolver(routeFormSchema),
    defaultValues: {
      name: initialValues.name ?? '',
      color: initialValues.color ?? findLeastUsedColor(routes),
    },
  });
}
