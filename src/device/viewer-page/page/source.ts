/** Where a canvas lies on a sheet that is drawn at `scale`, in the canvas's pixels. */
export interface Placement {
  scale: number;
  left: number;
  top: number;
}

/** One page of a PDF, or an image. */
export interface Sheet {
  width: number;
  height: number;
  paint(canvas: HTMLCanvasElement, placement: Placement, signal: AbortSignal): Promise<void>;
  /** Frees what painting has cached. The sheet can still be painted again. */
  rest?(): void;
}

export interface Source {
  pages: number;
  sheet(pageNumber: number): Promise<Sheet>;
}
