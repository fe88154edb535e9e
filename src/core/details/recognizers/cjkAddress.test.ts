import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('cjkAddressRecognizer', () => {
  it.each([
    '地址：[上海市浦东新区张江路88弄12号301室]，谢谢',
    '[民權東路六段283巷165弄218號]',
    '[東京都千代田区霞が関2-1-2]',
    '[〒100-0013]',
    '[大阪市北区梅田3-1-3\nサンハイツ 502]\n山田 太郎 様',
    '[서울특별시 종로구 세종대로 209]',
    '[서울특별시 마포구 월드컵로\n12길 44, 301호]',
  ])('marks %j', (markedText) => expectMarkedDetails('address', markedText));

  it.each(['石家庄市公安局长安区分局', '北京市朝阳区星光贸易有限公司', '第3号文件'])(
    'ignores %j',
    expectNoDetails,
  );
});
