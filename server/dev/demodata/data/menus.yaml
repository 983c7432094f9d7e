# The menus that branches.yaml names. A branch without a configurator omits "Dein Snack".
bakery:
  - name: Brötchen
    itemNames:
      - Kaiserbrötchen
      - Laugenbrezel
      - Mohnbrötchen
      - Körnerbrötchen
      - Laugenstange
      - Röggelchen
  - name: Brot
    itemNames:
      - Roggenmischbrot
      - Baguette
      - Dinkelvollkornbrot
      - Schwarzbrot
  - name: Snacks
    itemNames:
      - Dein Snack
      - Käsebrötchen
      - Schinkenbrötchen
      - Mettbrötchen
      - Butterbrezel
  - name: Süßes
    itemNames:
      - Buttercroissant
      - Schokocroissant
      - Zimtschnecke
      - Berliner
      - Käsekuchen
      - Erdbeertorte
  - name: Getränke
    itemNames:
      - Filterkaffee
      - Cappuccino
      - Orangensaft
butcher:
  - name: Heiße Theke
    itemNames:
      - Dein Snack
      - Leberkäsebrötchen
      - Schnitzelbrötchen
      - Frikadelle
  - name: Brotzeit
    itemNames:
      - Mettbrötchen
      - Kartoffelsalat
  - name: Fleisch
    itemNames:
      - Rumpsteak
      - Rinderhack
      - Gemischtes Hack
  - name: Wurst
    itemNames:
      - Rostbratwurst
      - Wiener Würstchen
      - Weißwurst
      - Kochschinken
      - Hausmacher Salami
  - name: Für Gäste
    itemNames:
      - Grillpaket
      - Aufschnittplatte
confectionery:
  - name: Kuchen
    itemNames:
      - Käsekuchen
      - Erdbeerschnitte
  - name: Gebäck
    itemNames:
      - Zimtschnecke
      - Berliner
      - Buttercroissant
      - Schokocroissant
  - name: Torten
    itemNames:
      - Erdbeertorte
      - Käsesahnetorte
  - name: Getränke
    itemNames:
      - Cappuccino
      - Filterkaffee
station:
  - name: Brötchen
    itemNames:
      - Kaiserbrötchen
      - Laugenbrezel
      - Körnerbrötchen
      - Laugenstange
  - name: Snacks
    itemNames:
      - Dein Snack
      - Käsebrötchen
      - Schinkenbrötchen
      - Schnitzelbrötchen
  - name: Süßes
    itemNames:
      - Buttercroissant
      - Schokocroissant
      - Zimtschnecke
  - name: Brot
    itemNames:
      - Roggenmischbrot
      - Baguette
  - name: Getränke
    itemNames:
      - Filterkaffee
      - Cappuccino
      - Orangensaft
farmBakery:
  - name: Brot
    itemNames:
      - Bauernlaib
      - Dinkelvollkornbrot
      - Roggenmischbrot
  - name: Kleingebäck
    itemNames:
      - Kaiserbrötchen
      - Mohnbrötchen
      - Körnerbrötchen
      - Laugenbrezel
      - Butterbrezel
  - name: Süßes
    itemNames:
      - Zimtschnecke
      - Käsekuchen
