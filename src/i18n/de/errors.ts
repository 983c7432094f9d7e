import type { ErrorCode } from '../../api/generated';

export const errors: Record<ErrorCode, string> = {
  validation_failed: 'Eine Angabe ist ungültig. Bitte prüf deine Eingaben.',
  unauthorized: 'Deine Anmeldung ist abgelaufen. Bitte melde dich neu an.',
  forbidden: 'Dafür fehlt dir die Berechtigung.',
  not_found: 'Das gibt es nicht mehr.',
  body_too_large: 'Das ist zu groß zum Senden.',
  rate_limited: 'Das waren zu viele Versuche. Warte bitte kurz.',
  limit_exceeded: 'Die Höchstzahl ist erreicht. Lösch zuerst einen Eintrag.',
  id_conflict:
    'Das wurde schon mit anderen Angaben gesendet. Versuch es noch einmal.',
  internal_error: 'Bei uns ist etwas schiefgegangen. Versuch es noch einmal.',
  service_unavailable:
    'Frischweg ist kurz nicht verfügbar. Versuch es gleich noch einmal.',
  sign_in_failed: 'Die Anmeldung hat nicht geklappt. Versuch es noch einmal.',
  invitation_invalid:
    'Dieser Einladungscode ist falsch, abgelaufen oder schon benutzt.',
  last_operator:
    'Mindestens ein Betreiber muss bleiben. Lade zuerst einen weiteren ein.',
  profile_incomplete:
    'Dafür brauchen wir deinen Namen und deine E-Mail-Adresse.',
  account_has_open_orders:
    'Eine Bestellung, Zahlung oder Erstattung ist noch offen. Danach kannst du dein Konto löschen.',
  name_taken: 'Diesen Namen gibt es schon.',
  invalid_opening_hours:
    'Die Öffnungszeiten überschneiden sich, oder ein Datum steht doppelt.',
  invalid_pick_limits:
    'Die Höchstzahl muss mindestens 1 sein und darf nicht unter der Mindestzahl liegen.',
  configurable_item_exists: 'Es gibt schon einen Grundartikel für den Snack.',
  menu_not_empty:
    'Lösch zuerst alle Kategorien und Zutatengruppen dieser Filiale.',
  branch_has_sales:
    'Diese Filiale hat schon Umsätze. Leg für den anderen Betrieb eine neue Filiale an.',
  image_invalid: 'Die Datei ist kein Foto. Nimm JPEG, PNG oder WebP.',
  image_too_large: 'Das Foto ist zu groß: höchstens 15 MB und 50 Megapixel.',
  empty_order: 'Leg mindestens einen Artikel mit Preis in den Warenkorb.',
  too_many_lines: 'Eine Bestellung fasst höchstens 30 Positionen.',
  invalid_quantity: 'Wähl eine Menge von 1 bis 99.',
  note_too_long: 'Ein Wunsch hat höchstens 140 Zeichen.',
  item_unavailable: 'Ein Artikel ist nicht mehr verfügbar.',
  item_sold_out: 'Ein Artikel ist an diesem Tag ausverkauft.',
  component_unavailable: 'Eine Zutat ist nicht mehr verfügbar.',
  component_sold_out: 'Eine Zutat ist an diesem Tag ausverkauft.',
  components_not_allowed: 'Dieser Artikel lässt sich nicht mehr belegen.',
  duplicate_component: 'Jede Zutat geht nur einmal.',
  too_few_components: 'Deinem Snack fehlt noch eine Zutat.',
  too_many_components: 'Dein Snack hat zu viele Zutaten.',
  price_changed: 'Ein Preis hat sich geändert. Bitte prüf die neue Summe.',
  branch_inactive: 'Dieser Laden nimmt zurzeit keine Bestellungen an.',
  branch_closed: 'Der Laden hat gerade geschlossen. Wähl eine spätere Zeit.',
  branch_paused:
    'Der Laden macht gerade eine Bestellpause. Wähl eine spätere Zeit.',
  outside_opening_hours: 'Zu dieser Zeit hat der Laden geschlossen.',
  not_a_slot: 'Wähl eine der angebotenen Zeiten.',
  pickup_too_soon:
    'So schnell schafft es der Laden nicht. Wähl eine spätere Zeit.',
  delivery_too_soon: 'Eine Lieferung braucht mindestens 90 Minuten Vorlauf.',
  item_lead_time: 'Ein Artikel braucht mehr Vorlauf. Wähl eine spätere Zeit.',
  too_far_ahead: 'So weit im Voraus nimmt der Laden keine Bestellungen an.',
  slot_full: 'Diese Zeit ist ausgebucht. Wähl eine andere.',
  due_time_required: 'Wähl eine Lieferzeit.',
  delivery_not_offered: 'Dieser Laden liefert nicht.',
  address_required: 'Wähl eine Lieferadresse.',
  postcode_not_served: 'An diese Postleitzahl liefert der Laden nicht.',
  order_expired:
    'Die Zeit zum Bezahlen ist abgelaufen. Bitte bestell noch einmal.',
  payment_pending: 'Wir prüfen noch deine letzte Zahlung.',
  payment_not_approved:
    'Die Zahlung wurde nicht bestätigt. Es wurde nichts abgebucht.',
  payment_declined: 'Die Zahlung wurde abgelehnt. Es wurde nichts abgebucht.',
  payment_provider_unavailable:
    'PayPal antwortet gerade nicht. Versuch es gleich noch einmal.',
  refund_pending: 'Für diese Bestellung läuft gerade eine Erstattung.',
  refund_failed:
    'Die Erstattung hat nicht geklappt. Die Bestellung bleibt bestehen.',
  refund_exceeds_quantity: 'So viele Stück sind nicht mehr in der Bestellung.',
  refund_empties_order:
    'Dann bliebe nichts übrig. Lehn die Bestellung stattdessen ab.',
  invalid_transition: 'Der Status der Bestellung hat sich inzwischen geändert.',
  pickup_code_unknown: 'Zu diesem Code gibt es keine offene Bestellung.',
  order_not_ready: 'Diese Bestellung ist noch nicht bereit.',
  insufficient_points: 'Dafür reichen deine Punkte noch nicht.',
  reward_out_of_stock: 'Diese Prämie ist vergriffen.',
  reward_unavailable: 'Diese Prämie gibt es nicht mehr.',
  reward_cost_changed: 'Die Punktzahl dieser Prämie hat sich geändert.',
  voucher_unknown: 'Zu diesem Code gibt es keinen Gutschein.',
  voucher_already_used: 'Dieser Gutschein wurde schon eingelöst.',
};
