- name: Backstube Morgenrot
  shopName: Backstube Morgenrot
  townName: Düsseldorf
  street: Marktgasse 12
  postcode: '40213'
  phone: '0221 4710101'
  lat: 51.2259
  lng: 6.7724
  illustrationKey: cover-bread
  active: true
  prepMinutes: 15
  maxAdvanceDays: 14
  openingHours:
    mon: [['06:00', '18:00']]
    tue: [['06:00', '18:00']]
    wed: [['06:00', '18:00']]
    thu: [['06:00', '18:00']]
    fri: [['06:00', '18:00']]
    sat: [['06:00', '18:00']]
    sun: [['07:00', '11:00']]
    holiday: [['07:00', '11:00']]
  menuName: bakery
  hasConfigurator: true
  unavailableNames: [Mohnbrötchen, Schnitzel]
  soldOutItemNames: [Körnerbrötchen]
  slotCapacity: 12
  offersDelivery: true
  deliveryPostcodes: ['40210', '40211', '40212', '40213', '40215', '40217']

- name: Metzgerei Eichenhof
  shopName: Metzgerei Eichenhof
  townName: Düsseldorf
  street: Lindenplatz 4
  postcode: '40477'
  phone: '0221 4710102'
  lat: 51.2378
  lng: 6.7801
  illustrationKey: cover-meat
  active: true
  prepMinutes: 20
  maxAdvanceDays: 14
  openingHours:
    mon: [['08:00', '13:00'], ['15:00', '18:30']]
    tue: [['08:00', '13:00'], ['15:00', '18:30']]
    wed: [['08:00', '13:00'], ['15:00', '18:30']]
    thu: [['08:00', '13:00'], ['15:00', '18:30']]
    fri: [['08:00', '13:00'], ['15:00', '18:30']]
    sat: [['08:00', '14:00']]
  menuName: butcher

- name: Konditorei Zuckerwerk
  shopName: Konditorei Zuckerwerk
  townName: Düsseldorf
  street: Rosenallee 27
  postcode: '40219'
  phone: '0221 4710103'
  lat: 51.2137
  lng: 6.7648
  illustrationKey: cover-cake
  active: true
  prepMinutes: 10
  maxAdvanceDays: 14
  openingHours:
    tue: [['09:00', '18:00']]
    wed: [['09:00', '18:00']]
    thu: [['09:00', '18:00']]
    fri: [['09:00', '18:00']]
    sat: [['09:00', '18:00']]
    sun: [['11:00', '17:00']]
    holiday: [['11:00', '17:00']]
  menuName: confectionery

- name: Nachtbäcker am Hauptbahnhof
  shopName: Nachtbäcker
  townName: Düsseldorf
  street: Bahnhofspassage 1
  postcode: '40210'
  phone: '0221 4710104'
  lat: 51.2203
  lng: 6.7928
  illustrationKey: cover-breakfast
  active: true
  prepMinutes: 5
  maxAdvanceDays: 14
  openingHours:
    mon: [['00:00', '00:00']]
    tue: [['00:00', '00:00']]
    wed: [['00:00', '00:00']]
    thu: [['00:00', '00:00']]
    fri: [['00:00', '00:00']]
    sat: [['00:00', '00:00']]
    sun: [['00:00', '00:00']]
    holiday: [['00:00', '00:00']]
  menuName: station
  hasConfigurator: true

- name: Morgenrot Elberfeld
  shopName: Backstube Morgenrot
  townName: Wuppertal
  street: Weberhof 9
  postcode: '42103'
  phone: '0221 4710105'
  lat: 51.2577
  lng: 7.1465
  illustrationKey: cover-bread
  active: true
  prepMinutes: 15
  maxAdvanceDays: 14
  openingHours:
    mon: [['06:00', '18:00']]
    tue: [['06:00', '18:00']]
    wed: [['06:00', '18:00']]
    thu: [['06:00', '18:00']]
    fri: [['06:00', '18:00']]
    sat: [['06:30', '14:00']]
    sun: [['07:30', '11:00']]
  menuName: bakery
  hasConfigurator: true

- name: Bergische Brotzeit
  shopName: Bergische Brotzeit
  townName: Wuppertal
  street: Färberstraße 31
  postcode: '42275'
  phone: '0221 4710106'
  lat: 51.2716
  lng: 7.1998
  illustrationKey: cover-snacks
  active: true
  prepMinutes: 10
  maxAdvanceDays: 14
  openingHours:
    mon: [['09:00', '19:00']]
    tue: [['09:00', '19:00']]
    wed: [['09:00', '19:00']]
    thu: [['09:00', '19:00']]
    fri: [['09:00', '19:00'], ['22:00', '02:00']]
    sat: [['09:00', '19:00'], ['22:00', '02:00']]
  menuName: butcher
  hasConfigurator: true

- name: Hofbäckerei Sonnenkorn
  shopName: Hofbäckerei Sonnenkorn
  townName: Bayreuth
  street: Mühlgraben 8
  postcode: '95444'
  phone: '089 99998101'
  lat: 49.9446
  lng: 11.5743
  illustrationKey: cover-breakfast
  active: true
  prepMinutes: 15
  maxAdvanceDays: 14
  openingHours:
    mon: [['06:00', '18:00']]
    tue: [['06:00', '18:00']]
    wed: [['06:00', '18:00']]
    thu: [['06:00', '18:00']]
    fri: [['06:00', '18:00']]
    sat: [['06:00', '13:00']]
  menuName: farmBakery
  offersDelivery: true
  deliveryPostcodes: ['95444', '95445', '95447', '95448']

- name: Wurstküche am Tor
  shopName: Wurstküche am Tor
  townName: Bayreuth
  street: Am Alten Tor 3
  postcode: '95444'
  phone: '089 99998102'
  lat: 49.9421
  lng: 11.5789
  illustrationKey: cover-sausage
  active: true
  prepMinutes: 15
  maxAdvanceDays: 14
  openingHours:
    mon: [['07:30', '18:00']]
    tue: [['07:30', '18:00']]
    wed: [['07:30', '18:00']]
    thu: [['07:30', '18:00']]
    fri: [['07:30', '18:00']]
    sat: [['07:30', '13:00']]
  menuName: butcher
  hasConfigurator: true

- name: Sonnenkorn am Campus
  shopName: Hofbäckerei Sonnenkorn
  townName: Bayreuth
  street: Hörsaalweg 2
  postcode: '95447'
  phone: '089 99998103'
  lat: 49.9287
  lng: 11.5858
  illustrationKey: cover-snacks
  active: false
  prepMinutes: 15
  maxAdvanceDays: 14
