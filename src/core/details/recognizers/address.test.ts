import { describe, it } from 'vitest';
import { expectMarkedDetails, expectNoDetails } from '../../../../test/helpers/details';

describe('addressRecognizer', () => {
  it.each([
    'Ms Imogen Hale\n[Flat 3, Orchard House\n27 The Ridings\nLittle Marlow\nSL7 3RS]\nDear Ms Hale',
    'Meet me at [742 Alder Terrace, Springfield, OR 97403] tomorrow.',
    'Visit [12 High Street]. Doors open early.',
    '[4567MAINSTREET\nBUFFALO,NY14201]',
    '[PO Box 1142, Boise, ID 83702]',
    '[14 Kings Meadow\nReading\nRG1 3EH]',
    '[123 ANY WYND\nTORONTO,ON,MOM OM0]',
    'Jan Berg\n[Lindenstraße 5\n10115 Berlin\nDeutschland]\nRechnung',
    '[Hauptstr. 5, 10115 Berlin]',
    '[LindenstraBe 5]',
    '[Im Feld 4\n8400 Winterthur]',
    '[14 bis place du Marché\n69003 LYON CEDEX 03]',
    '[9 rue des lilas]',
    '[Nerudova 12]',
    '[VLE. MAZZINI 114/B\n00195 ROMA RM]',
    '[R DAS ACACIAS 250\n01423-000 SAO PAULO]',
    'Mr Ciaran Walsh\n[Ballyvaughan\nKilcolgan\nCo. Galway]',
    '[88 Fox Run\nChapel Hill, North Carolina 27514]',
    '[Kalda 18, Tartu, Estonia]',
    '[Calle Mayor, 15, 3º B\n28013 Madrid]',
    '[Via Garibaldi, 8\n20121 Milano]',
    '[ul. Długa 5/7\n00-238 Warszawa]',
    '[Keizersgracht 123\n1015 CJ Amsterdam]',
    '[Atatürk Mah. Gül Sok. No: 12 Kadıköy/İstanbul]',
    'She lives at [Kalda 18, Tartu] with her son.',
    'Address: [Rose Cottage, Little Snoring]',
    'my address is [12 high street, leeds ls1 4ab] thanks',
    'Wait at [the corner of Elm and Fifth].',
    '[12 High Street\nLeeds]\n0113 496 0753',
    'Send it to [55 Call Lane, Leeds].',
    'Pick me up from [Lääne 44] tomorrow.',
    'Leave it with my neighbour, [14 Heol Isaf].',
    'Hana inherited [12 Na Kopečku 694] from her aunt.',
    'Ich wohne in der [Alten Ziegelei 4].',
    'Verbrauchsstelle: [An der Bega 12, Lemgo]',
    'City: [Bozeman]',
    'The landlord lets to the tenant the dwelling known as [18 Albion\nVillas, Folkestone CT20 1RP].',
  ])('marks %j', (markedText) => expectMarkedDetails('address', markedText));

  it.each([
    'J P Okonkwo\n[The Old Forge\nChurch End\nGreat Barford\nBedford\nMK44 3JJ]',
    'Ana Parata\n[17B Te Ara Kairangi\nWhakatane 3192]',
    'Petr Dvořák\n[Na Výsluní 1204/7\n100 00 Praha 10 - Strašnice]',
    'Naledi Dlamini\n[212 Protea Hof\nRandburg\n2194]',
    'PEDRO SOTO VERA\n[PJE LOS AROMOS 1447\nMAIPU]',
    'Felix Huber\n[Am Tabor 12/3/14\n1020 Wien]',
    'Kai Brandt\n[Große Freiheit 12\n22767 Hamburg]',
    'Sean Gallagher\n[Meenbanad\nBurtonport\nCo Donegal]',
    'The Occupier\n[Basement Flat\n41 Montpelier\nBristol\nBS6 5EA]',
    '[77 LAKESHORE E\nOAKVILLE,ON,L6JlH9]',
  ])('marks the block %j by its shape', (markedText) => expectMarkedDetails('address', markedText));

  it.each([
    'Card payment to Freshway 3312',
    'She has Type 2 Diabetes.',
    'See Chapter 12 on Page 340.',
    'The Wall Street Journal reported it.',
    'We met in Paris 2024.',
    '2 Hard Drive 500GB',
    '1 Flat White',
    'He worked abroad 12 times.',
    'Email address: Unknown',
  ])('ignores %j', expectNoDetails);
});
