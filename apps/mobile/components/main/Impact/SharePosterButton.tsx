import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useNavigation } from "@react-navigation/native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { shareFile } from "@/device/share";
import { useAction } from "@/hooks/useAction";
import { showFailure, showSuccess } from "@/utils/toast";
import { PillButton } from "../shared/PillButton";
import type { PosterContent } from "./poster/content";
import { PosterCapture, type CaptureJob } from "./poster/PosterCapture";

/** The foot of a page's pill, from the top right corner of the safe area. */
const PILL_OFFSET = { x: 64, y: 54 };

interface Props {
  poster: PosterContent | undefined;
  /** The rider tapped Share on the screen before, so the first poster goes without another tap. */
  sharesAtOnce: boolean;
}

export function SharePosterButton({ poster, sharesAtOnce }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [job, setJob] = useState<CaptureJob | null>(null);

  async function sharePoster(): Promise<void> {
    if (poster === undefined) return;
    const content = await new Promise<string>((resolve, reject) =>
      setJob({ poster, resolve, reject }),
    ).finally(() => setJob(null));
    if (!navigation.isFocused()) return;
    const outcome = await shareFile(
      { name: poster.fileName, mimeType: "image/png", content, encoding: "base64" },
      { title: t("poster.sheetTitle"), anchor: { x: width - PILL_OFFSET.x, y: top + PILL_OFFSET.y } },
    );
    if (outcome === "downloaded") showSuccess(t("poster.downloading"));
  }
  const share = useAction(sharePoster, () => showFailure(t("poster.failed")));

  const isReady = poster !== undefined;
  const owesShare = useRef(sharesAtOnce);
  const shareNow = useEffectEvent(() => share.run());
  useEffect(() => {
    if (!isReady || !owesShare.current) return;
    owesShare.current = false;
    shareNow();
  }, [isReady]);

  return (
    <>
      <PillButton
        icon="share-variant"
        label={t("impact.share")}
        busy={share.isRunning}
        disabled={!isReady}
        onPress={share.run}
      />
      {job && <PosterCapture job={job} />}
    </>
  );
}
