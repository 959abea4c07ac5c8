"{hub}-downtown-bus":
  hubs: [t1, t2]
  area: downtown
  segments:
    - { use: trip, leg: bus-plaza }
    - { use: trip, leg: north-south }

t1-downtown-taxi:
  hubs: [t1]
  area: downtown
  segments:
    - { use: trip, leg: taxi-plaza }
