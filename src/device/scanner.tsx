import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ScannerProps } from './types';

// Toeboard's own labels are QR codes. Hire firms use the rest.
const TAG_CODES: BarcodeSettings = { barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39'] };

export function Scanner({ onScan }: ScannerProps) {
  return (
    <CameraView
      style={{ flex: 1 }}
      facing="back"
      barcodeScannerSettings={TAG_CODES}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
