- name: Leberkäsebrötchen
  description: Eine dicke Scheibe, warm aus dem Ofen
  priceCents: 350
  illustrationKey: meatloaf-roll
  allergens: [wheat, barley, mustard, celery]
  additives: [nitrite_curing_salt, phosphate]
  diet: none
- name: Schnitzelbrötchen
  description: Goldbraun paniert, mit Salat und Remoulade
  priceCents: 480
  illustrationKey: schnitzel-roll
  allergens: [wheat, barley, eggs, mustard]
  diet: none
- name: Mettbrötchen
  description: Tagesfrisches Mett mit Zwiebelringen
  priceCents: 280
  illustrationKey: minced-pork-roll
  allergens: [wheat, barley]
  diet: none
- name: Frikadelle
  description: Nach Hausrezept, in der Pfanne gebraten
  priceCents: 220
  illustrationKey: meatball
  allergens: [wheat, eggs, mustard]
  diet: none
- name: Kartoffelsalat
  description: Hausgemacht, mit Gurke und Schnittlauch
  priceCents: 290
  illustrationKey: potato-salad
  allergens: [eggs, mustard, celery]
  additives: [sweetener]
  diet: vegetarian
  netQuantity: { amount: 250, unit: g }
- name: Rumpsteak
  description: Von der Färse, vier Wochen am Knochen gereift
  priceCents: 1090
  illustrationKey: steak
  diet: none
  netQuantity: { amount: 250, unit: g }
  countryOfOrigin: Deutschland
- name: Rinderhack
  description: Mehrmals am Tag frisch gewolft
  priceCents: 690
  illustrationKey: minced-meat
  diet: none
  netQuantity: { amount: 500, unit: g }
  countryOfOrigin: Deutschland
- name: Gemischtes Hack
  description: Halb Rind, halb Schwein
  priceCents: 590
  illustrationKey: minced-meat
  diet: none
  netQuantity: { amount: 500, unit: g }
  countryOfOrigin: Deutschland
- name: Grillpaket
  description: Steaks und Bratwürste für sechs Personen
  priceCents: 3900
  illustrationKey: steak
  allergens: [mustard, celery]
  additives: [phosphate]
  diet: none
  netQuantity: { amount: 2000, unit: g }
  leadTimeHours: 24
  countryOfOrigin: Deutschland
- name: Rostbratwurst
  description: Zwei Stück, grob, mit Majoran
  priceCents: 340
  illustrationKey: bratwurst
  allergens: [mustard]
  additives: [phosphate]
  diet: none
  netQuantity: { amount: 240, unit: g }
- name: Wiener Würstchen
  description: Ein Paar, über Buchenholz geräuchert
  priceCents: 230
  illustrationKey: wiener
  allergens: [mustard, celery]
  additives: [nitrite_curing_salt, antioxidant, phosphate]
  diet: none
  netQuantity: { amount: 140, unit: g }
- name: Weißwurst
  description: Ein Paar, mit Petersilie und Zitrone
  priceCents: 260
  illustrationKey: white-sausage
  allergens: [celery]
  additives: [phosphate]
  diet: none
  netQuantity: { amount: 160, unit: g }
- name: Kochschinken
  description: Mild gepökelt, hauchdünn geschnitten
  priceCents: 270
  illustrationKey: ham-slices
  additives: [nitrite_curing_salt, antioxidant]
  diet: none
  netQuantity: { amount: 100, unit: g }
- name: Hausmacher Salami
  description: Sechs Wochen luftgetrocknet, am Stück
  priceCents: 640
  illustrationKey: salami
  allergens: [mustard]
  additives: [nitrite_curing_salt]
  diet: none
  netQuantity: { amount: 200, unit: g }
- name: Aufschnittplatte
  description: Schinken, Salami und Braten für acht Personen
  priceCents: 2800
  illustrationKey: ham-slices
  allergens: [mustard, celery, pistachios]
  additives: [nitrite_curing_salt, antioxidant, phosphate]
  diet: none
  netQuantity: { amount: 1000, unit: g }
  leadTimeHours: 24
