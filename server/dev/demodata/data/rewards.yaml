- name: Laugenbrezel
  description: Handgeschlungen und ofenfrisch
  pointCost: 20
  valueCents: 110
  illustrationKey: pretzel
  active: true
- name: Becher Kaffee
  description: Ein Filterkaffee zum Mitnehmen
  pointCost: 40
  valueCents: 220
  illustrationKey: coffee-cup
  active: true
- name: Stück Käsekuchen
  description: Für die Pause am Nachmittag
  pointCost: 60
  valueCents: 340
  illustrationKey: cheesecake-slice
  active: true
- name: Leberkäsebrötchen
  description: Warm von der heißen Theke
  pointCost: 70
  valueCents: 350
  illustrationKey: meatloaf-roll
  active: true
- name: Brot nach Wahl
  description: Ein Laib bis 750 g
  pointCost: 90
  valueCents: 480
  illustrationKey: rye-loaf
  active: true
- name: Frühstückstüte
  description: Sechs Brötchen, zwei Croissants und ein Orangensaft
  pointCost: 180
  valueCents: 920
  illustrationKey: paper-bag
  active: true
  stock: 5
