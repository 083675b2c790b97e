import type { Vehicle } from "@bedroll/contract";
import type { ReactNode } from "react";
import { PageFrame } from "../../../Components/PageFrame";
import { Card, RowLine } from "../../../Components/Row";
import { NotLoaded } from "../../../Components/StaleBanner";
import { TitleBar } from "../../../Components/TitleBar";
import { useBackButton } from "../../../helper/useBackButton";
import { useAddCover } from "../../../hooks/useAddCover";
import { useGarage } from "../../../hooks/useGarage";
import { CoverPinForm } from "../../Cover/CoverPinForm";
import type { PageProps } from "../../routeParams";
import { NameStep } from "./NameStep";
import { ScanStep } from "./ScanStep";

export function AddCover({ navigation }: PageProps<"AddCover">): ReactNode {
  const { nearby, chosen, introduced, choose, connect, flashLights, save } = useAddCover();
  const { vehicles = [], freshness } = useGarage();
  const open = ({ id }: Vehicle): void => navigation.replace("Control", { vehicleId: id });
  const stepBack = chosen ? (): void => choose(null) : undefined;
  useBackButton(stepBack);

  return (
    <PageFrame header={<TitleBar title="Add cover" onBack={stepBack} />}>
      {!chosen && freshness.offline && (
        <NotLoaded
          freshness={freshness}
          offlineText="Adding a cover needs the internet, just this once. After that it works without signal."
        />
      )}
      {!chosen && !freshness.offline && (
        <ScanStep nearby={nearby} garage={vehicles} onChoose={choose} onOpen={open} />
      )}
      {chosen && (
        <Card>
          <RowLine
            icon={introduced ? "checkmark-circle" : "bluetooth"}
            label={chosen.name}
            note={
              introduced
                ? `${introduced.info.model} · firmware ${introduced.info.firmware}`
                : `${chosen.signal} signal`
            }
          />
        </Card>
      )}
      {chosen && !introduced && <CoverPinForm serial={chosen.serial} onPin={(pin) => connect(chosen, pin)} />}
      {introduced && (
        <NameStep
          onFlash={() => flashLights(introduced)}
          onSave={(name) => save(introduced, name).then(open)}
        />
      )}
    </PageFrame>
  );
}
