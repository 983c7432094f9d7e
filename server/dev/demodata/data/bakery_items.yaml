- name: Kaiserbrötchen
  description: Knusprig, aus dem Steinofen
  priceCents: 55
  illustrationKey: kaiser-roll
  allergens: [wheat, barley]
  diet: vegan
- name: Laugenbrezel
  description: Handgeschlungen, mit Meersalz
  priceCents: 110
  illustrationKey: pretzel
  allergens: [wheat, milk]
  diet: vegetarian
- name: Mohnbrötchen
  description: Dick mit Blaumohn bestreut
  priceCents: 70
  illustrationKey: poppy-seed-roll
  allergens: [wheat, barley]
  diet: vegan
- name: Körnerbrötchen
  description: Mit Kürbiskernen, Leinsaat und Sesam
  priceCents: 85
  illustrationKey: seeded-roll
  allergens: [wheat, sesame]
  diet: vegan
- name: Laugenstange
  description: Außen rösch, innen weich
  priceCents: 110
  illustrationKey: pretzel-stick
  allergens: [wheat]
  diet: vegan
- name: Röggelchen
  description: Das kräftige Roggenbrötchen vom Rhein
  priceCents: 75
  illustrationKey: rye-roll
  allergens: [rye, wheat]
  diet: vegan
- name: Roggenmischbrot
  description: Mit Natursauerteig, 18 Stunden gereift und doppelt gebacken.
  priceCents: 420
  illustrationKey: rye-loaf
  allergens: [rye, wheat]
  diet: vegan
  netQuantity: { amount: 750, unit: g }
- name: Baguette
  description: Über Nacht geführt, mit offener Krume
  priceCents: 240
  illustrationKey: baguette
  allergens: [wheat]
  diet: vegan
  netQuantity: { amount: 300, unit: g }
- name: Dinkelvollkornbrot
  description: Saftig, mit Haferflocken und Sonnenblumenkernen
  priceCents: 480
  illustrationKey: wholegrain-loaf
  allergens: [spelt, oats]
  diet: vegan
  netQuantity: { amount: 750, unit: g }
- name: Schwarzbrot
  description: Aus Roggenschrot und Rübenkraut, bleibt lange frisch
  priceCents: 350
  illustrationKey: wholegrain-loaf
  allergens: [rye, barley]
  diet: vegan
  netQuantity: { amount: 500, unit: g }
- name: Bauernlaib
  description: Mit Kümmel, Fenchel und Koriander
  priceCents: 560
  illustrationKey: rye-loaf
  allergens: [rye, wheat]
  diet: vegan
  netQuantity: { amount: 1000, unit: g }
- name: Dein Snack
  description: Frisch belegt, wie du ihn magst
  priceCents: 150
  illustrationKey: ham-roll
  diet: vegan
  isConfigurable: true
- name: Käsebrötchen
  description: Junger Gouda, Butter, Salat und Tomate
  priceCents: 290
  illustrationKey: cheese-roll
  allergens: [wheat, barley, milk]
  additives: [colouring]
  diet: vegetarian
- name: Schinkenbrötchen
  description: Kochschinken, Butter und knackiger Salat
  priceCents: 320
  illustrationKey: ham-roll
  allergens: [wheat, barley, milk]
  additives: [nitrite_curing_salt, antioxidant]
  diet: none
- name: Butterbrezel
  description: Mit Süßrahmbutter und Schnittlauch
  priceCents: 180
  illustrationKey: pretzel
  allergens: [wheat, milk]
  diet: vegetarian
- name: Buttercroissant
  description: Blättrig, mit reiner Butter
  priceCents: 150
  illustrationKey: croissant
  allergens: [wheat, milk, eggs]
  diet: vegetarian
- name: Schokocroissant
  description: Mit zartbitterer Schokolade gefüllt
  priceCents: 180
  illustrationKey: chocolate-croissant
  allergens: [wheat, milk, eggs, soy, hazelnuts]
  diet: vegetarian
- name: Zimtschnecke
  description: Hefeteig mit Ceylon-Zimt und Zuckerguss
  priceCents: 220
  illustrationKey: cinnamon-swirl
  allergens: [wheat]
  diet: vegan
- name: Berliner
  description: Mit Himbeerkonfitüre gefüllt
  priceCents: 160
  illustrationKey: jam-doughnut
  allergens: [wheat, milk, eggs]
  diet: vegetarian
- name: Käsekuchen
  description: Ein cremiges Stück auf Mürbeteig
  priceCents: 340
  illustrationKey: cheesecake-slice
  allergens: [wheat, milk, eggs]
  diet: vegetarian
- name: Erdbeerschnitte
  description: Biskuit, Vanillesahne und viele Erdbeeren
  priceCents: 370
  illustrationKey: strawberry-cake-slice
  allergens: [wheat, milk, eggs, almonds]
  additives: [colouring]
  diet: vegetarian
- name: Erdbeertorte
  description: Die ganze Torte mit 12 Stücken, eigens für dich gebacken
  priceCents: 3600
  illustrationKey: strawberry-cake-slice
  allergens: [wheat, milk, eggs, almonds]
  additives: [colouring]
  diet: vegetarian
  leadTimeHours: 48
- name: Käsesahnetorte
  description: Die ganze Torte mit 12 Stücken und Himbeeren
  priceCents: 3200
  illustrationKey: cheesecake-slice
  allergens: [wheat, milk, eggs]
  diet: none
  leadTimeHours: 24
- name: Filterkaffee
  description: Frisch gebrüht, im Becher
  priceCents: 220
  illustrationKey: coffee-cup
  diet: vegan
  netQuantity: { amount: 300, unit: ml }
  vatPercent: 19
- name: Cappuccino
  description: Doppelter Espresso mit Milchschaum
  priceCents: 310
  illustrationKey: coffee-cup
  allergens: [milk]
  diet: vegetarian
  netQuantity: { amount: 300, unit: ml }
  vatPercent: 19
- name: Orangensaft
  description: Am Morgen frisch gepresst
  priceCents: 290
  illustrationKey: orange-juice
  diet: vegan
  netQuantity: { amount: 250, unit: ml }
  vatPercent: 19
