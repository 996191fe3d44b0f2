import { useNavigation } from "@react-navigation/native";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import { Button } from "@/src/components/ui/button";
import { ScrollPage, TabPage } from "@/src/components/ui/page";
import { importPickedFile } from "@/src/features/cartridges/cartridges.actions";
import { useCartridges } from "@/src/features/cartridges/cartridges.hooks";
import type { Cartridge } from "@/src/features/cartridges/cartridges.store";
import { space } from "@/src/theme/tokens";
import { CartridgeCard } from "./cartridge-card";
import { ImportProgress } from "./import-progress";
import { SampleButton, SampleOffer } from "./sample-offer";

export function LibraryView() {
  const cartridges = useCartridges();
  const empty = cartridges.length === 0;
  const importButton = (
    <Button
      compact
      label="Import"
      icon="add"
      kind={empty ? "outline" : "filled"}
      onPress={() => void importPickedFile()}
    />
  );
  return (
    <TabPage title="Cartridges" action={importButton}>
      <ImportProgress />
      {empty ? <EmptyLibrary /> : <CartridgeList cartridges={cartridges} />}
    </TabPage>
  );
}

function EmptyLibrary() {
  return (
    <ScrollPage>
      <SampleOffer />
      <View style={styles.hint}>
        <AppText role="heading" aria-level={2} variant="strong">
          Have a cartridge already?
        </AppText>
        <AppText variant="detail" tone="muted">
          Download its .gwc file from the cache page or wherigo.com, and press Import. If you are asked for a
          device, choose Pocket PC. Once imported, it plays without a connection.
        </AppText>
      </View>
    </ScrollPage>
  );
}

function CartridgeList({ cartridges }: { cartridges: Cartridge[] }) {
  const navigation = useNavigation();
  return (
    // Recycled rows would put the cards out of order for a keyboard or a screen reader.
    <FlatList
      data={cartridges}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <CartridgeCard
          cartridge={item}
          onPress={() => navigation.navigate("Cartridge", { cartridgeId: item.id })}
        />
      )}
      ListFooterComponent={cartridges.some(({ isSample }) => isSample) ? null : <SampleButton />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  hint: { gap: space.xs, paddingHorizontal: space.xs, paddingTop: space.sm },
});
