import { FileChoice } from './file-choice';
import { ParcelForm } from './parcel-form';
import { useParcelLoader } from './use-parcel-loader';

export function BoundaryImportScreen() {
  const loader = useParcelLoader();
  return loader.upload.data ? <ParcelForm {...loader.upload.data} /> : <FileChoice {...loader} />;
}
