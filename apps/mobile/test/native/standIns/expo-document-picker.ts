import { File } from "expo-file-system";
import { phone } from "../support/phone";

export const getDocumentAsync = jest.fn(async () => {
  if (phone.pickedFile === null) return { canceled: true, assets: null };
  const { uri, name, size } = new File(phone.pickedFile);
  return { canceled: false, assets: [{ uri, name, size }] };
});
