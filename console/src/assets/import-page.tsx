import { Importer } from '../imports/importer';

export default function ImportAssetsPage() {
  return <Importer subject="assets" />;
}
