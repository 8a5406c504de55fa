title: Six safe cities
story: A home for every tribe
intro: 'Every tribe has its land. Now God remembers someone else who needs a place: the person who has caused a terrible accident.'
talk: God knows the difference between an accident and something done on purpose. How should we treat someone who hurt us by accident?

speeches: |
  2 Speak to | god | just and merciful

scenes:
  - from: 1
    title: Run to the gate
    alt: A frightened man runs to a city gate, where an elder welcomes him with open arms.
    picture: |
      city-gate afternoon
      man 26 running afraid focus
      elder 72 left welcoming
      signpost 9 middle
  - from: 7
    title: Three on each side of the river
    alt: A map shows six bright cities of refuge, three on each side of the winding Jordan.
    picture: |
      hills dawn
      allotment-map 58 refuges size:1.2 focus
      boy 11 pointing happy size:1.15

echoes: |
  4 give him a place
  7 in the hill country

questions: |
  100 | 4 | Where did a person stand to ask for safety in a city of refuge? | At the gate | On the roof | By the well | In the market
  200 | 3 | The cities of refuge were for someone who had killed a person in what way? | Accidentally | Angrily | Greedily | Secretly
  300 | 4 | To whom did a person explain his case on reaching a city of refuge? | The elders | The soldiers | The merchants | The shepherds
  400 | 6 | A person stayed in a city of refuge until whose death? | The high priest’s | The oldest elder’s | The avenger’s | The chief judge’s
  500 | 7 | Which city of refuge was in Galilee? | Kedesh | Bezer | Ramoth | Golan

puzzleWords: |
  8 Golan | The city of refuge in Bashan
  7 Galilee | The northern region where Kedesh stood
