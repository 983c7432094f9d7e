- name: Backstube Morgenrot
  shopType: bakery
  legalName: Backstube Morgenrot GmbH
  street: Marktgasse 12
  postcode: '40213'
  city: Düsseldorf
  email: morgenrot@example.test
  vatId: DE000000001
  active: true
- name: Metzgerei Eichenhof
  shopType: butcher
  legalName: Metzgerei Eichenhof e. K.
  street: Lindenplatz 4
  postcode: '40477'
  city: Düsseldorf
  email: eichenhof@example.test
  vatId: DE000000002
  active: true
- name: Konditorei Zuckerwerk
  shopType: bakery
  legalName: Zuckerwerk Konditorei GmbH
  street: Rosenallee 27
  postcode: '40219'
  city: Düsseldorf
  email: zuckerwerk@example.test
  vatId: DE000000003
  active: true
- name: Nachtbäcker
  shopType: bakery
  legalName: Nachtbäcker Rheinland GmbH
  street: Bahnhofspassage 1
  postcode: '40210'
  city: Düsseldorf
  email: nachtbaecker@example.test
  vatId: DE000000004
  active: true
- name: Bergische Brotzeit
  shopType: butcher
  legalName: Fleischerei Bergische Brotzeit OHG
  street: Färberstraße 31
  postcode: '42275'
  city: Wuppertal
  email: brotzeit@example.test
  vatId: DE000000005
  active: true
- name: Hofbäckerei Sonnenkorn
  shopType: bakery
  legalName: Hofbäckerei Sonnenkorn KG
  street: Mühlgraben 8
  postcode: '95444'
  city: Bayreuth
  email: sonnenkorn@example.test
  vatId: DE000000006
  active: true
- name: Wurstküche am Tor
  shopType: butcher
  legalName: Wurstküche am Tor e. K.
  street: Am Alten Tor 3
  postcode: '95444'
  city: Bayreuth
  email: wurstkueche@example.test
  vatId: DE000000007
  active: true
