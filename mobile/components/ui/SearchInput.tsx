import { TextInput } from "react-native";

import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { t } from "@/lib/i18n";
import { CONTROL_HEIGHT, spacing } from "@/lib/theme/metrics";
import { createStyles, useColors } from "@/lib/theme/theme";
import { inputText, MAX_FONT_SCALE } from "@/lib/theme/typography";

const MAX_QUERY_LENGTH = 200;

interface SearchInputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchInput(props: SearchInputProps) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.frame}>
      <Icon name="search-outline" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={t("common.search")}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={useColors().secondaryText}
        style={styles.input}
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon="close"
          label={t("common.clearSearch")}
          variant="plain"
          onPress={() => props.onChangeText("")}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: CONTROL_HEIGHT,
    paddingLeft: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  input: { ...inputText, alignSelf: "stretch", marginRight: spacing.xs, color: colors.text },
}));
