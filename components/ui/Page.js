import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { themedStyles } from "../../context/ThemeContext";
import { sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { PageHeader } from "./PageHeader";

const ALL_EDGES = ["top", "right", "bottom", "left"];

export function Page({
  wide,
  inTabs,
  scroll = true,
  scrollRef,
  gap = "lg",
  footer,
  children,
  ...header
}) {
  const styles = useStyles();
  const { isWide, isRoomy } = useLayout();
  const tabBarEdge = isWide ? "left" : "bottom";
  const edges = ALL_EDGES.filter((edge) => !inTabs || edge !== tabBarEdge);
  const column = [
    styles.column,
    isWide && styles.wideMargins,
    { maxWidth: wide ? sizes.content : sizes.form },
  ];
  const body = [column, styles.body, { gap: space[gap] }];

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <SafeAreaView edges={edges} style={styles.fill}>
        {Object.values(header).some(Boolean) && (
          <PageHeader style={[column, isRoomy && styles.tallHeader]} {...header} />
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[body, styles.scrolling]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[body, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <View style={[column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { alignSelf: "center", width: "100%", paddingHorizontal: space.lg },
  wideMargins: { paddingHorizontal: space.xxl },
  tallHeader: { paddingTop: space.xl, paddingBottom: space.md },
  body: { paddingTop: space.xs },
  scrolling: { flexGrow: 1, paddingBottom: space.xxl },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline },
  footerContent: { gap: space.sm, paddingVertical: space.md },
}));
