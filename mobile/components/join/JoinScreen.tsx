import { Redirect, router } from "expo-router";
import { useState } from "react";

import { AuthLayout } from "@/components/auth/AuthLayout";
import { CodeForm } from "@/components/join/CodeForm";
import { InvitationCard } from "@/components/join/InvitationCard";
import { SignedInJoin } from "@/components/join/SignedInJoin";
import { type JoinCredentials, SignedOutJoin } from "@/components/join/SignedOutJoin";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { hasErrorCode } from "@/lib/api/errors";
import { t } from "@/lib/i18n";
import { joinWithPassword, useInvitationPreviewQuery } from "@/lib/queries/invitations";
import { useSession } from "@/lib/store/session";

const openInvitation = (code: string) => router.setParams({ code });

function Invitation({ code, isSignedIn }: { code: string; isSignedIn: boolean }) {
  const previewQuery = useInvitationPreviewQuery(code);
  const [hasJoined, setHasJoined] = useState(false);

  async function submitCredentials(credentials: JoinCredentials) {
    await joinWithPassword({ code, ...credentials });
    setHasJoined(true);
  }

  // Today is a protected route, so the redirect must wait for the render that has the new session.
  if (hasJoined) return <Redirect href="/" />;
  if (hasErrorCode(previewQuery.error, "invalid_invitation_code")) {
    return (
      <>
        <Banner tone="danger" message={t("auth.join.invalidLink")} />
        <CodeForm onValidCode={openInvitation} />
      </>
    );
  }
  return (
    <QueryBoundary query={previewQuery} skeleton={<RowsSkeleton rowCount={2} />}>
      {(invitation) => (
        <>
          <InvitationCard invitation={invitation} />
          {isSignedIn ? (
            <SignedInJoin code={code} />
          ) : (
            <SignedOutJoin invitation={invitation} onSubmit={submitCredentials} />
          )}
        </>
      )}
    </QueryBoundary>
  );
}

/** Accepts an invitation, signed in or not. Without `code`, it asks for one first. */
export function JoinScreen({ code }: { code?: string }) {
  const isSignedIn = useSession((session) => session.token !== null);
  return (
    <AuthLayout tagline={t("auth.join.tagline")}>
      {code ? <Invitation key={code} code={code} isSignedIn={isSignedIn} /> : <CodeForm onValidCode={openInvitation} />}
      <Button label={t("common.cancel")} onPress={isSignedIn ? navigateBack : () => router.dismissTo("/sign-in")} />
    </AuthLayout>
  );
}
