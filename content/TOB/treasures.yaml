- id: ten-talents
  name: Tobit’s ten talents
  verse: '1:14'
  words: ten talents
  note: A talent was a weight, about as heavy as a nine-year-old child. Gabael kept all ten safe for many years.
- id: annas-kid
  name: Anna’s little goat
  verse: '2:12'
  words: kid
  note: 'Anna worked to feed the family when Tobit went blind, and this kid was an extra gift. Tobit heard it bleat and would not believe her: even good people can be wrong.'
- id: gift-of-alms
  name: The gift of alms
  verse: '4:8'
  words: give alms
  note: Alms are gifts for people in need. Tobit tells his son that if he has only a little, he should not be afraid to give a little.
- id: tobits-note
  name: Tobit’s handwritten note
  verse: '5:3'
  words: handwriting
  note: This note proved whose silver Gabael was keeping. Tobias went to find someone to travel with, and found an angel without knowing it.
- id: tobias-dog
  name: Tobias’ dog
  verse: '5:16'
  words: dog
  note: Hardly any other dog in the Bible belongs to a family. He trots along with a boy and an angel all the way to Media and back.
- id: tigris-fish
  name: The fish from the Tigris
  verse: '6:2'
  words: fish
  note: The very thing that frightened Tobias became the medicine for his father’s eyes. The name of his guide, Raphael, means “God heals.”
- id: marriage-contract
  name: The marriage contract
  verse: '7:14'
  words: contract
  note: Raguel blessed Tobias and Sarah and put their marriage in writing. Their story is still read at weddings.
- id: raphaels-camel
  name: Raphael’s camel
  verse: '9:2'
  words: two camels
  note: Camels have wide, soft feet for sand and long lashes to keep out the dust. An archangel ran this errand so that Tobias could stay at his wedding feast.
- id: sealed-bags
  name: The sealed bags
  verse: '9:5'
  words: bags
  note: After all those years the seals were still on the bags. Gabael had been honest when no one was watching.
- id: jewels-of-jerusalem
  name: The jewels of Jerusalem
  verse: '13:16'
  words: sapphires
  note: Far from home, Tobit sang of a Jerusalem built of jewels and gold. Saint John sees the same shining city at the very end of the Bible.
