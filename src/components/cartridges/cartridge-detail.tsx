import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { EarlierSaves } from "@/src/components/saves/earlier-saves";
import { PlayActions } from "@/src/components/saves/play-actions";
import { AppText } from "@/src/components/ui/app-text";
import { Banner } from "@/src/components/ui/banner";
import { Group } from "@/src/components/ui/group";
import { ScrollPage } from "@/src/components/ui/page";
import { Row } from "@/src/components/ui/row";
import { deleteCartridge } from "@/src/features/cartridges/cartridges.actions";
import { useCartridge, useCartridgeFile } from "@/src/features/cartridges/cartridges.hooks";
import { type Cartridge, titleOf } from "@/src/features/cartridges/cartridges.store";
import { corner, font, space } from "@/src/theme/tokens";
import { CartridgeArtwork, POSTER_RATIO } from "./cartridge-artwork";
import { cartridgeFacts } from "./cartridge-facts";
import { CartridgeStatus } from "./cartridge-status";
import { CompletionCard } from "./completion-card";
import { MissingCartridge } from "./missing-cartridge";
import { StartGroup } from "./start-group";

export function CartridgeDetail({ cartridgeId }: { cartridgeId: string }) {
  const navigation = useNavigation();
  const current = useCartridge(cartridgeId);
  const showLibrary = () => navigation.navigate("Tabs", { screen: "Cartridges" }, { pop: true });
  return current ? <Detail cartridge={current} onDelete={showLibrary} /> : <MissingCartridge />;
}

function Detail({ cartridge, onDelete }: { cartridge: Cartridge; onDelete(): void }) {
  const { data: file, isError } = useCartridgeFile(cartridge);
  return (
    <ScrollPage>
      <CartridgeArtwork
        large
        cartridge={cartridge}
        style={[styles.artwork, cartridge.artworkId === undefined && styles.placeholder]}
      />
      <View style={styles.head}>
        <AppText role="heading" aria-level={2} style={styles.name}>
          {titleOf(cartridge)}
        </AppText>
        <View style={styles.byline}>
          <AppText tone="muted" style={styles.author}>
            {cartridge.author || "Unknown author"}
          </AppText>
          <CartridgeStatus status={cartridge.status} />
        </View>
      </View>
      {!!cartridge.completionCode && (
        <CompletionCard code={cartridge.completionCode} isSample={cartridge.isSample} />
      )}
      {isError ? (
        <Banner
          tone="danger"
          title="This cartridge’s file cannot be read"
          detail="Import it again and choose Replace. Your saved games are kept."
        />
      ) : (
        <PlayActions cartridgeId={cartridge.id} />
      )}
      {!!file?.header.description && (
        <AppText selectable reading>
          {file.header.description}
        </AppText>
      )}
      {file && (
        <AppText variant="small" tone="muted">
          {cartridgeFacts(file)}
        </AppText>
      )}
      <StartGroup cartridge={cartridge} directions={file?.header.startDescription} />
      <EarlierSaves cartridgeId={cartridge.id} />
      <Group>
        <Row
          icon="trash-outline"
          title="Delete cartridge"
          tone="danger"
          trailing={null}
          onPress={() => void deleteCartridge(cartridge, onDelete)}
        />
      </Group>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  artwork: { width: "100%", aspectRatio: POSTER_RATIO, borderRadius: corner.lg },
  placeholder: { aspectRatio: 2 },
  head: { gap: space.xs },
  name: font(24, 30, "700"),
  byline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
  },
  author: { maxWidth: "100%" },
});
