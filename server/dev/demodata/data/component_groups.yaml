- name: Brot
  minPick: 1
  maxPick: 1
  components:
    - name: Kaiserbrötchen
      priceCents: 0
      illustrationKey: layer-wheat
      allergens: [wheat, barley]
      diet: vegan
    - name: Körnerbrötchen
      priceCents: 30
      illustrationKey: layer-seeded
      allergens: [wheat, sesame]
      diet: vegan
    - name: Laugenbrötchen
      priceCents: 40
      illustrationKey: layer-pretzel
      allergens: [wheat]
      diet: vegan
- name: Aufstrich
  minPick: 0
  maxPick: 1
  components:
    - name: Butter
      priceCents: 20
      illustrationKey: layer-butter
      allergens: [milk]
      diet: vegetarian
    - name: Frischkäse
      priceCents: 40
      illustrationKey: layer-cream-cheese
      allergens: [milk]
      diet: vegetarian
    - name: Senf
      priceCents: 10
      illustrationKey: layer-mustard
      allergens: [mustard]
      diet: vegan
- name: Belag
  minPick: 1
  maxPick: 2
  components:
    - name: Kochschinken
      priceCents: 110
      illustrationKey: layer-ham
      additives: [nitrite_curing_salt]
      diet: none
    - name: Gouda
      priceCents: 90
      illustrationKey: layer-gouda
      allergens: [milk]
      diet: vegetarian
    - name: Salami
      priceCents: 110
      illustrationKey: layer-salami
      allergens: [mustard]
      additives: [nitrite_curing_salt]
      diet: none
    - name: Leberkäse
      priceCents: 160
      illustrationKey: layer-meatloaf
      allergens: [mustard, celery]
      additives: [nitrite_curing_salt, phosphate]
      diet: none
    - name: Ei
      priceCents: 90
      illustrationKey: layer-egg
      allergens: [eggs]
      diet: vegetarian
    - name: Schnitzel
      priceCents: 240
      illustrationKey: layer-schnitzel
      allergens: [wheat, eggs]
      diet: none
- name: Extras
  minPick: 0
  maxPick: 4
  components:
    - name: Salat
      priceCents: 20
      illustrationKey: layer-lettuce
      diet: vegan
    - name: Tomate
      priceCents: 30
      illustrationKey: layer-tomato
      diet: vegan
    - name: Gurke
      priceCents: 20
      illustrationKey: layer-cucumber
      diet: vegan
    - name: Zwiebeln
      priceCents: 10
      illustrationKey: layer-onion
      diet: vegan
