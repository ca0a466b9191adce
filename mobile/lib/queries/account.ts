import { queryOptions, useQuery } from "@tanstack/react-query";
import { createContext, use } from "react";

import { api } from "@/lib/api/client";
import type { Account, BusinessDetail, MemberSummary, Permission } from "@/lib/api/schema.generated";

/** The account of a user who belongs to a business. */
export interface MemberAccount extends Account {
  member: MemberSummary;
  business: BusinessDetail;
}

export const accountQueryOptions = queryOptions({ queryKey: ["account"], queryFn: () => api.get("/me") });

export function useAccountQuery() {
  return useQuery(accountQueryOptions);
}

export function isMemberAccount(account: Account): account is MemberAccount {
  return account.member !== null && account.business !== null;
}

export const AccountContext = createContext<MemberAccount | null>(null);

export function useAccount(): MemberAccount {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount was called outside AccountContext.");
  return account;
}

export function useHasPermission(permission: Permission): boolean {
  return useAccount().permissions.includes(permission);
}
