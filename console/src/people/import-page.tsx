import { Importer } from '../imports/importer';

export default function ImportPeoplePage() {
  return <Importer subject="people" />;
}
