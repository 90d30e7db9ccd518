import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { toError } from "@/domain/errors";
import type { Product } from "@/domain/subscription";
import type { Query } from "@/hooks/useQuery";
import { useServiceContext } from "@/hooks/useServiceContext";
import { listProducts } from "@/services/membership/membership";

/** Loads the store's products on focus. Unlike `useQuery`, a commit does not repeat the request. */
export function useProducts(): Query<Product[]> {
  const context = useServiceContext();
  const [result, setResult] = useState<Omit<Query<Product[]>, "retry">>({
    data: undefined,
    error: null,
  });

  const loadProducts = useCallback(() => {
    listProducts(context).then(
      (data) => setResult({ data, error: null }),
      (error: unknown) => setResult({ data: undefined, error: toError(error) }),
    );
  }, [context]);
  useFocusEffect(loadProducts);

  function retry(): void {
    setResult({ data: undefined, error: null });
    loadProducts();
  }

  return { ...result, retry };
}
