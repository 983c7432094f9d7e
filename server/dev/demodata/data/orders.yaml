# A past order is placed once for each entry of daysAgo. An open order has dueInMinutes instead.
# A due time outside opening hours moves to an earlier or a later one, respectively.

- customerSubject: customer
  branchName: Metzgerei Eichenhof
  daysAgo: [2]
  dueHour: 12
  actions: [accept, ready, collect]
  lines:
    - { qty: 1, itemName: Leberkäsebrötchen }
    - { qty: 1, itemName: Kartoffelsalat }

- customerSubject: customer
  branchName: Konditorei Zuckerwerk
  daysAgo: [6]
  dueHour: 14
  actions: [cancel]
  lines:
    - { qty: 1, itemName: Käsekuchen }
    - { qty: 1, itemName: Erdbeerschnitte }

- customerSubject: customer
  branchName: Backstube Morgenrot
  daysAgo: [7, 14, 21, 28]
  dueHour: 8
  actions: [accept, ready, collect]
  lines:
    - { qty: 4, itemName: Kaiserbrötchen }
    - { qty: 2, itemName: Buttercroissant }
    - { qty: 1, itemName: Roggenmischbrot }

- customerSubject: customer
  branchName: Nachtbäcker am Hauptbahnhof
  daysAgo: [10]
  dueHour: 6
  actions: [accept, ready, collect]
  lines:
    - { qty: 1, itemName: Käsebrötchen }
    - { qty: 1, itemName: Laugenbrezel }
    - { qty: 1, itemName: Cappuccino }

- customerSubject: customer
  branchName: Metzgerei Eichenhof
  daysAgo: [16]
  dueHour: 17
  actions: [accept, ready, collect]
  lines:
    - { qty: 2, itemName: Rumpsteak }

- customerSubject: felix
  branchName: Backstube Morgenrot
  daysAgo: [1, 2, 3, 4, 8]
  dueHour: 7
  actions: [accept, ready, collect]
  lines:
    - { qty: 1, itemName: Schinkenbrötchen }
    - { qty: 1, itemName: Filterkaffee }

- customerSubject: miriam
  branchName: Backstube Morgenrot
  daysAgo: [1, 5, 12]
  dueHour: 10
  isDelivery: true
  actions: [accept, dispatch, deliver]
  lines:
    - { qty: 8, itemName: Butterbrezel }
    - { qty: 6, itemName: Zimtschnecke }

- customerSubject: paul
  branchName: Konditorei Zuckerwerk
  daysAgo: [3, 9]
  dueHour: 15
  actions: [accept, ready, collect]
  lines:
    - { qty: 4, itemName: Käsekuchen }
    - { qty: 2, itemName: Berliner }

- customerSubject: customer
  branchName: Backstube Morgenrot
  dueInMinutes: 10
  actions: [accept, ready]
  lines:
    - qty: 1
      itemName: Dein Snack
      componentNames: [Körnerbrötchen, Butter, Kochschinken, Gouda, Salat]
    - { qty: 4, itemName: Kaiserbrötchen }
    - { qty: 1, itemName: Laugenstange }

- customerSubject: felix
  branchName: Backstube Morgenrot
  dueInMinutes: 25
  lines:
    - qty: 2
      itemName: Dein Snack
      componentNames: [Laugenbrötchen, Senf, Leberkäse]
    - { qty: 1, itemName: Roggenmischbrot, note: bitte geschnitten }

- customerSubject: miriam
  branchName: Backstube Morgenrot
  dueInMinutes: 105
  isDelivery: true
  actions: [accept]
  lines:
    - { qty: 10, itemName: Buttercroissant }

- customerSubject: paul
  branchName: Backstube Morgenrot
  dueInMinutes: 1200
  actions: [accept]
  lines:
    - { qty: 6, itemName: Kaiserbrötchen }
    - { qty: 2, itemName: Röggelchen }
    - { qty: 2, itemName: Schokocroissant }
