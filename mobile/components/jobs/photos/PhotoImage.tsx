import { Image } from "expo-image";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { API_PREFIX } from "@/lib/api/client";
import { getAuthorizationHeaders, toServerUrl } from "@/lib/api/transport";

interface PhotoImageProps {
  /** An API path, or the local URI of a photo that is not uploaded yet. */
  url: string;
  contentFit: "cover" | "contain";
}

/** Fills its parent. An icon stands in while the photo loads, or if it cannot. */
export function PhotoImage({ url, contentFit }: PhotoImageProps) {
  const [isLoaded, setIsLoaded] = useState(false);
  const source = useMemo(
    () => (url.startsWith(API_PREFIX) ? { uri: toServerUrl(url), headers: getAuthorizationHeaders() } : { uri: url }),
    [url],
  );
  return (
    <Column fill align="center" justify="center">
      {!isLoaded && <Icon name="image-outline" size={28} color="outline" />}
      <Image source={source} contentFit={contentFit} onLoad={() => setIsLoaded(true)} style={StyleSheet.absoluteFill} />
    </Column>
  );
}
