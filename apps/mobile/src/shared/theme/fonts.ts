import Ionicons from '@expo/vector-icons/Ionicons';
import Pretendard500 from 'pretendard-std/dist/public/static/PretendardStd-Medium.otf';
import Pretendard400 from 'pretendard-std/dist/public/static/PretendardStd-Regular.otf';
import Pretendard600 from 'pretendard-std/dist/public/static/PretendardStd-SemiBold.otf';

export const FONTS = {
  Pretendard400,
  Pretendard500,
  Pretendard600,
  ...Ionicons.font,
};
