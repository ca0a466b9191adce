import { queryOptions, useQuery } from "@tanstack/react-query";
import { createContext, use } from "react";

import { api } from "@/lib/api/client";
import type { Account, BusinessDetail, MemberSummary, Permission } from "@/lib/api/schema.generated";
import { openMemberData } from "@/lib/offline/memberData";
import { useSession } from "@/lib/store/session";

/** The account of a user who belongs to a business. */
export interface MemberAccount extends Account {
  member: MemberSummary;
  business: BusinessDetail;
}

/** Opens the member's offline data before resolving, so that no member's screen renders without it. */
async function fetchAccount(signal: AbortSignal): Promise<Account> {
  const { token } = useSession.getState();
  const account = await api.get("/me", { config: { signal } });
  if (account.member && token === useSession.getState().token) await openMemberData(account.member.id);
  return account;
}

export const accountQueryOptions = queryOptions({
  queryKey: ["account"],
  queryFn: ({ signal }) => fetchAccount(signal),
  meta: { tables: ["businesses", "members"] },
});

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
