import { useState, type PropsWithChildren, type ReactNode } from "react";
import { ReadingSheetContext, type ReadingTask } from "@/context/readingSheet";
import { useBike } from "@/hooks/useGarage";
import { deferred, useDeferredParts } from "../shared/deferred";
import { Layer } from "../shared/Layer";

const ReadingSheet = deferred("ReadingSheet");

export function ReadingSheetHost({ children }: PropsWithChildren): ReactNode {
  const [task, setTask] = useState<ReadingTask | null>(null);
  const tracked = useBike(task?.bikeId);
  const isLoaded = useDeferredParts().isSuccess;
  return (
    <ReadingSheetContext value={setTask}>
      <Layer isCovered={tracked !== undefined && isLoaded}>{children}</Layer>
      {task && tracked && <ReadingSheet task={task} bike={tracked.bike} onClose={() => setTask(null)} />}
    </ReadingSheetContext>
  );
}
